// Shared by the clients and the functions. Importing it does not evaluate Firebase.
export * from './callables';
export * from './documents';
