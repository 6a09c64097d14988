/** How long the page must stay unchanged to count as idle. */
const IDLE_DURATION_MS = 200;

/** Runs in the browser. Resolves once nothing has changed, scrolled or moved for `durationMs`. */
function waitForStableDocument(durationMs) {
  return new Promise((resolve) => {
    const observer = new MutationObserver(restartTimer);
    let timer;

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(checkStability, durationMs);
    }

    function checkStability() {
      const isAnimating = document.getAnimations().some(({ playState }) => playState === 'running');
      if (isAnimating || document.fonts.status === 'loading') return restartTimer();
      observer.disconnect();
      removeEventListener('scroll', restartTimer, true);
      resolve(undefined);
    }

    observer.observe(document, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    addEventListener('scroll', restartTimer, true);
    restartTimer();
  });
}

/** Tells when a page has finished loading and rendering, without a fixed delay. */
export class PageActivity {
  pendingRequests = new Set();

  constructor(page) {
    this.page = page;
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    // A request that a reload interrupts reports no end.
    page.on('framenavigated', () => this.pendingRequests.clear());
  }

  /** Resolves after a period without a change that began and ended with no request pending. */
  async waitUntilIdle() {
    let hadPendingRequest;
    do {
      hadPendingRequest = this.pendingRequests.size > 0;
      await this.page.evaluate(waitForStableDocument, IDLE_DURATION_MS);
    } while (hadPendingRequest || this.pendingRequests.size > 0);
  }
}
