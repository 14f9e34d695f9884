import * as z from 'zod';
import { createRetrier } from '../retrier';
import type { Alarm, Clock } from '../../model';
import { BackendError, type Backend } from '../../ports';
import type { RecordStore } from '../../data/store';

const queueSchema = z.array(z.object({ patientId: z.string(), alarmId: z.string() }));
type Queue = z.infer<typeof queueSchema>;

interface SeenQueueOptions {
  clock: Clock;
  records: Pick<RecordStore, 'slot'>;
  backend: Backend;
  onSeen: (alarm: Alarm) => void;
  onForbidden: (patientId: string) => void;
}

/** "Seen" marks on their way to the server. They wait in storage while it cannot be reached. */
export interface SeenQueue {
  add(patientId: string, alarmIds: readonly string[]): void;
  forget(patientId: string): void;
  retry(): void;
  stop(): void;
}

export function createSeenQueue(options: SeenQueueOptions): SeenQueue {
  const slot = options.records.slot('care.seen', queueSchema);
  const retrier = createRetrier(options.clock, send);
  let queue = slot.read() ?? [];
  let isStopped = false;

  function keep(next: Queue): void {
    queue = next;
    slot.tryWrite(queue);
  }

  const forget = (patientId: string): void =>
    keep(queue.filter((mark) => mark.patientId !== patientId));

  /** Newest first, since the patient's list shows the newest alarm of a run. */
  async function send(): Promise<void> {
    for (let mark = queue.at(-1); mark && !isStopped; mark = queue.at(-1)) {
      const { alarmId, patientId } = mark;
      try {
        options.onSeen(await options.backend.markSeen(alarmId, patientId));
      } catch (error) {
        const failure = error instanceof BackendError && error.failure;
        if (failure === 'forbidden') options.onForbidden(patientId);
        else if (failure !== 'refused') throw error;
      }
      if (!isStopped) keep(queue.filter((other) => other !== mark));
    }
  }

  if (queue.length > 0) retrier.run();

  return {
    add(patientId, alarmIds) {
      keep([...queue, ...alarmIds.map((alarmId) => ({ patientId, alarmId }))]);
      retrier.run();
    },
    forget,
    retry: retrier.run,
    stop() {
      isStopped = true;
      retrier.stop();
    },
  };
}
