/** Those who want to hear of something. `subscribe` returns the function that ends it. */
export function createListeners<News = void>() {
  const listeners = new Set<(news: News) => void>();
  return {
    subscribe(listener: (news: News) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    tell: (news: News) => listeners.forEach((listener) => listener(news)),
  };
}
