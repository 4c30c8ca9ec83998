// Wakes the live lists that are being held.
import { EventEmitter } from 'node:events';

export class LiveHub {
  #changes = new EventEmitter().setMaxListeners(0);
  closing = false;

  changed(groupId) {
    this.#changes.emit(groupId);
  }

  // `nextChange` resolves when the time is up or the group changes, and at once if it changed since the last call.
  watch(groupId) {
    let missed = false;
    let wake = null;
    const onChange = () => (wake ? wake() : (missed = true));
    this.#changes.on(groupId, onChange);
    return {
      stop: () => this.#changes.off(groupId, onChange),
      nextChange: (withinMs) =>
        new Promise((resolve) => {
          const timer = setTimeout(onChange, missed ? 0 : withinMs);
          wake = () => {
            [missed, wake] = [false, null];
            clearTimeout(timer);
            resolve();
          };
        }),
    };
  }

  close() {
    this.closing = true;
    for (const groupId of this.#changes.eventNames()) this.changed(groupId);
  }
}
