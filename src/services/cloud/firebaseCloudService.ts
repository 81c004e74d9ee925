import {
  createFunctionCaller,
  DEFAULT_RELAY_TIMING,
  EnvelopeWriter,
  findPairingOffer,
  FirestoreConnection,
  getRelayErrorCode,
  subscribeToEnvelopes,
  type EnvelopeSubscription,
  type FirebaseClient,
  type RelayTiming,
} from '@unlatch/relay';
import { COLLECTIONS, type PhoneDocument } from '@unlatch/relay/contract';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { CloudError, type CloudService } from '../cloudService';

export interface FirebaseCloudService extends CloudService {
  /** Releases all timers and connections. The persisted session remains. */
  close(): Promise<void>;
}

function throwCloudError(error: unknown): never {
  throw new CloudError(getRelayErrorCode(error), String(error));
}

export function createFirebaseCloudService(
  client: FirebaseClient,
  timing: RelayTiming = DEFAULT_RELAY_TIMING,
): FirebaseCloudService {
  const { auth } = client;
  const connection = new FirestoreConnection(client, timing);
  const writer = new EnvelopeWriter(connection, timing);
  const callFunction = createFunctionCaller(
    client.functions,
    timing.timeouts.callTimeoutMs,
  );
  const subscriptions = new Set<EnvelopeSubscription>();

  function abortWrites(): void {
    writer.cancelDeletions();
    connection.abortOperations();
  }

  async function endSession(): Promise<void> {
    abortWrites();
    await signOut(auth).catch(throwCloudError);
  }

  async function getUserId(): Promise<string> {
    await auth.authStateReady();
    if (auth.currentUser === null) {
      throw new CloudError('refused', 'auth.currentUser is null');
    }
    return auth.currentUser.uid;
  }

  return {
    async requestSignInCode(email, language) {
      await callFunction('requestSignInCode', { email, language }).catch(
        throwCloudError,
      );
    },

    async signIn(email, code, relaySecret) {
      try {
        const request = { email, code, relaySecret };
        const { customToken } = await callFunction('verifySignInCode', request);
        const { user } = await signInWithCustomToken(auth, customToken);
        return user.uid;
      } catch (error) {
        throwCloudError(error);
      }
    },

    onUserChange: listener =>
      onAuthStateChanged(auth, user => listener(user?.uid ?? null)),

    async signOut(phoneId) {
      await connection
        .runOperation(firestore =>
          deleteDoc(doc(firestore, COLLECTIONS.phones, phoneId)),
        )
        // Sign-out must work offline. The next sign-in replaces the document.
        .catch(() => {});
      await endSession();
    },

    async deleteAccount() {
      await callFunction('deleteAccount', {}).catch(throwCloudError);
      await endSession();
    },

    syncEntitlement: receipt =>
      callFunction('syncEntitlement', { receipt }).catch(throwCloudError),

    async registerPhone(phoneId, { companionIds, push }) {
      const phone: PhoneDocument = {
        ownerId: await getUserId(),
        companionIds,
        pushToken: push?.token ?? null,
        pushPlatform: push?.platform ?? null,
      };
      await connection
        .runOperation(firestore =>
          setDoc(doc(firestore, COLLECTIONS.phones, phoneId), phone),
        )
        .catch(throwCloudError);
    },

    findPairingOffer: pairingId =>
      findPairingOffer(connection, pairingId).catch(throwCloudError),

    async sendEnvelope(envelope) {
      await writer.sendEnvelope(envelope).catch(throwCloudError);
      // On a phone the listener has its own HTTP connection, which can stall while writes succeed.
      subscriptions.forEach(subscription => subscription.expectResponse());
    },

    subscribeToEnvelopes(phoneId, listener) {
      const subscription = subscribeToEnvelopes(connection, timing, phoneId, {
        onEnvelope: envelope => listener.onEnvelope(envelope),
        onConnectionChange(isConnected) {
          listener.onConnectionChange(isConnected);
          if (isConnected) {
            // After a failure, the next connection deletes them.
            writer.deleteOrphanedEnvelopes(phoneId).catch(() => {});
          }
        },
      });
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        subscription.unsubscribe();
      };
    },

    reconnect: async () => connection.reconnect(),

    async close() {
      subscriptions.forEach(subscription => subscription.unsubscribe());
      abortWrites();
      await client.close();
    },
  };
}
