import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createAxios } from 'axios';
import { randomUUID } from 'expo-crypto';
import { createDeviceNetwork } from './network/deviceNetwork';
import { BUNDLED_TOPICS } from './topics/bundledTopics';
import { createTopicRepository } from './topics/topicRepository';
import type { Services } from './types';

/** The real services that need no phone hardware. */
export function createPortableServices(apiUrl: string) {
  const baseURL = apiUrl.replace(/\/$/, '');
  return {
    http: createAxios({ baseURL }),
    openSocket: (path) => new WebSocket(baseURL.replace(/^http/, 'ws') + path),
    network: createDeviceNetwork(),
    keyValueStorage: AsyncStorage,
    topics: createTopicRepository(BUNDLED_TOPICS),
    createId: randomUUID,
    random: Math.random,
  } satisfies Partial<Services>;
}
