import * as z from 'zod';
import { stampSchema } from '../../model';
import { BackendError } from '../../ports';
import { createRetrier } from '../retrier';
import type { Reply } from '../rules';
import type { AlertingOptions } from '../runner';

/** A "seen" has an alarm, and a pause has a length. Releases up to 0.2.0 stored no stamp. */
const messageSchema = z.object({
  patientId: z.string(),
  alarmId: z.string().optional(),
  forMs: z.number().optional(),
  made: stampSchema.optional(),
});
type Message = z.infer<typeof messageSchema>;

/** A caregiver's answers and pauses on their way to the server. They wait in storage while offline. */
export interface AnswerQueue {
  add(reply: Reply): void;
  forget(patientId: string): void;
  retry(): void;
  stop(): void;
}

export function createAnswerQueue(
  { clock, ages, records, backend }: AlertingOptions,
  onForbidden: (patientId: string) => void,
): AnswerQueue {
  const slot = records.slot('care.seen', z.array(messageSchema));
  const retrier = createRetrier(clock, drain);
  let queue = slot.read() ?? [];
  let isStopped = false;

  function keep(next: Message[]): void {
    queue = next;
    slot.tryWrite(queue);
  }

  function send({ patientId, alarmId, forMs = 0, made }: Message): Promise<unknown> {
    const agoMs = made ? Math.round(ages.of(made).mostMs) : 0;
    return alarmId === undefined
      ? backend.pause(patientId, Math.max(0, forMs - agoMs))
      : backend.markSeen(alarmId, patientId, agoMs);
  }

  /** Newest first, since that is what the patient is looking at. */
  async function drain(): Promise<void> {
    for (let message = queue.at(-1); message && !isStopped; message = queue.at(-1)) {
      try {
        await send(message);
      } catch (error) {
        const failure = error instanceof BackendError && error.failure;
        if (failure === 'forbidden') onForbidden(message.patientId);
        else if (failure !== 'refused') throw error;
      }
      if (!isStopped) keep(queue.filter((other) => other !== message));
    }
  }

  if (queue.length > 0) retrier.run();

  return {
    add({ patientId, alarmId, forMs, agoMs }) {
      const others = queue.filter((one) => one.patientId !== patientId || one.alarmId !== alarmId);
      keep([...others, { patientId, alarmId, forMs, made: ages.stamp(agoMs) }]);
      retrier.run();
    },
    forget: (patientId) => keep(queue.filter((one) => one.patientId !== patientId)),
    retry: retrier.run,
    stop() {
      isStopped = true;
      retrier.stop();
    },
  };
}
