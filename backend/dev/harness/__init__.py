"""Servers, clients and sample records that the tests and the benchmarks share."""
