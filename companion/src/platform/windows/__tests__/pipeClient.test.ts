import { explainConnectionError } from '../pipeClient';

it('asks for elevation when access to the pipe is denied', () => {
  expect(explainConnectionError({ code: 'EPERM' })).toMatchObject({
    code: 'permissionDenied',
    message: expect.stringContaining('as administrator'),
  });
});

it('reports a stopped service when the pipe does not exist', () => {
  expect(explainConnectionError({ code: 'ENOENT' }).code).toBe(
    'daemonUnreachable',
  );
});
