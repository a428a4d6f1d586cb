import { addEventListener, getInitialURL } from 'expo-linking';
import type { LinkSource } from './link-source';

export const expoLinkSource: LinkSource = {
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    addEventListener('url', ({ url }) => listener(url));
  },
};
