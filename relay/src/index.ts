export * from './callFunction';
export * from './envelopeSubscription';
export * from './envelopeWriter';
export * from './firebaseClient';
export * from './firestoreConnection';
export * from './pairingOffers';
export * from './relayError';
export * from './relayTimeouts';
