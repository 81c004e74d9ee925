const payloadsByName = new Map();
const listeners = new Set();

/** Replaces the default export of src/modules/NativeEventQueue. */
export default {
  takePayloads(eventName) {
    const payloads = payloadsByName.get(eventName) ?? [];
    payloadsByName.delete(eventName);
    return payloads;
  },
  onEventQueued: listener => listeners.add(listener),
};

export function enqueueEvent(eventName, payload) {
  const payloads = payloadsByName.get(eventName) ?? [];
  payloadsByName.set(eventName, [...payloads, payload]);
  listeners.forEach(listener => listener(eventName));
}

export function resetEventQueue() {
  payloadsByName.clear();
  listeners.clear();
}
