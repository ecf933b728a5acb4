// Fakes that need neither Jest nor React Native.

/** A subscribable value. `emit(value)` notifies the subscribers. */
export function createFakeSignal(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (currentValue !== undefined) {
        listener(currentValue);
      }
      return () => listeners.delete(listener);
    },
    emit(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createFakeTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
