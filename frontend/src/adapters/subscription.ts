/** Removes the listener that a `subscribe` call added. */
export type Unsubscribe = () => void;
