import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from '@urjapath/api';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { store } from '@/store';
import { clockCompared } from '@/store/connection';
import { backend } from './backend';
import { guestSecret } from './guest-secret';
import { newRequestId } from './ids';

export const {
  sendRequest: send,
  createMutationSender,
  reserveRequestId,
  releaseRequestId,
} = createApiClient({
  getBaseUrl: () => backend().functionsUrl,
  async getCaller() {
    const { auth } = backend();
    await auth.authStateReady();
    return { user: auth.currentUser, guestSecret: await guestSecret() };
  },
  isOnline: () => store.getState().connection.online,
  onClockOffset: (offset) => store.dispatch(clockCompared(offset)),
  storage: AsyncStorage,
  createId: newRequestId,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
});
