import { httpsCallable, type Functions } from 'firebase/functions';
import {
  CALLABLE_SCHEMAS,
  type CallableName,
  type RequestOf,
  type ResponseOf,
} from '../contract';

export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: RequestOf<Name>,
) => Promise<ResponseOf<Name>>;

export function createFunctionCaller(
  functions: Functions,
  timeoutMs: number,
): CallFunction {
  return async (name, request) => {
    const callable = httpsCallable(functions, name, { timeout: timeoutMs });
    const { data } = await callable(request);
    return CALLABLE_SCHEMAS[name].response.parse(data) as ResponseOf<
      typeof name
    >;
  };
}
