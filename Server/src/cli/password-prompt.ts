import { createInterface } from 'node:readline';

/** Asks twice at a terminal. From a pipe or a file it takes the first line. */
export async function readNewPassword(): Promise<string> {
  const terminal = process.stdin.isTTY === true;
  // With no output to echo to, nothing that is typed shows.
  const reader = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = reader[Symbol.asyncIterator]();

  async function ask(question: string): Promise<string> {
    if (terminal) process.stderr.write(question);
    const line = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (line.done) throw new Error('No password was given. Type it, or send it on standard input.');
    // Some editors and shells begin their text with a byte order mark.
    return line.value.replace(/^\uFEFF/, '');
  }

  try {
    const password = await ask('New password: ');
    if (terminal && password !== (await ask('The same again: '))) {
      throw new Error('The two passwords differ.');
    }
    return password;
  } finally {
    reader.close();
  }
}
