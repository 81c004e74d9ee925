import { waitUntil } from '../../../../tests/support/waitUntil';
import { runProgram, watchProgramOutput } from '../subprocess';

describe('runProgram', () => {
  test('passes the input and returns the trimmed output', async () => {
    expect(await runProgram('cat', [], ' pässword\n')).toBe('pässword');
  });

  test('passes an argument as text, without a shell', async () => {
    expect(await runProgram('echo', ['$(id); *'])).toBe('$(id); *');
  });

  test('rejects with the exit status of a program that does not read its input', async () => {
    await expect(
      runProgram('false', [], 'x'.repeat(1_000_000)),
    ).rejects.toMatchObject({ code: 1 });
  });

  test('rejects for a missing program', async () => {
    await expect(runProgram('/nonexistent', [])).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});

describe('watchProgramOutput', () => {
  async function watchUntilFirstLine(script) {
    let stopWatching;
    const firstLine = await new Promise(resolve => {
      stopWatching = watchProgramOutput('sh', ['-c', script], resolve);
    });
    return { firstLine, stopWatching };
  }

  test('reports a line of output', async () => {
    const { firstLine } = await watchUntilFirstLine('echo pressed');

    expect(firstLine).toBe('pressed');
  });

  test('ends the program when the watch is stopped', async () => {
    const { firstLine: pid, stopWatching } =
      await watchUntilFirstLine('echo $$; exec cat');

    stopWatching();

    await waitUntil(() =>
      expect(() => process.kill(Number(pid), 0)).toThrow('ESRCH'),
    );
  });
});
