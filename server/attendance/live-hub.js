// Wakes the live lists that are being held.
import { EventEmitter } from 'node:events';

export class LiveHub {
  #changes = new EventEmitter().setMaxListeners(0);
  closing = false;

  changed(groupId) {
    this.#changes.emit(groupId);
  }

  // Resolves at the group's next change in this process, or when the time is up.
  nextChange(groupId, withinMs) {
    return new Promise((resolve) => {
      const wake = () => {
        clearTimeout(timer);
        this.#changes.off(groupId, wake);
        resolve();
      };
      const timer = setTimeout(wake, withinMs);
      this.#changes.on(groupId, wake);
    });
  }

  close() {
    this.closing = true;
    for (const groupId of this.#changes.eventNames()) this.changed(groupId);
  }
}
