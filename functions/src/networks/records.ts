import type { OcpiVersion, Party } from '@urjapath/domain/ocpi';
import type { Instant } from '@urjapath/domain/time';
import { collection, readAll } from '../core/collection';
import type { Server } from '../core/server';
import { topic } from '../core/topic';

/** The role that a network plays in each module that we use. We play the other. */
export const networkRoles = {
  locations: 'SENDER',
  tariffs: 'SENDER',
  sessions: 'SENDER',
  cdrs: 'SENDER',
  bookings: 'SENDER',
  commands: 'RECEIVER',
  tokens: 'RECEIVER',
} as const;

export type Module = keyof typeof networkRoles;

export const modules = Object.keys(networkRoles) as Module[];

export type Endpoints = Partial<Record<Module, string>> & { credentials: string };

export interface Health {
  okAt: Instant | null;
  failingSince: Instant | null;
  error: string | null;
}

/** `networks/{id}`. No client reads it. */
export interface Network {
  id: string;
  name: string;
  versionsUrl: string;
  version: OcpiVersion;
  /** What our versions list shows it. In 2.2.1 the enum is closed, so 2.3.0 could break a parser. */
  shownVersions: OcpiVersion[];
  /** While `connecting` or `invited`, its token opens only versions and credentials. */
  status: 'invited' | 'connecting' | 'connected' | 'disconnected';
  /** Older partners expect tokens without Base64. We accept either encoding from anyone. */
  plainToken: boolean;
  /** Hashes of the tokens that it may call us with. They are here so that a push costs one read. */
  acceptedTokens: string[];
  parties: (Party & { name: string })[];
  /** A hub also speaks for parties that its credentials do not list. */
  hub: boolean;
  /** The hub's own party, to which requests for lists are addressed. */
  hubParty?: Party | null;
  modules: Module[];
  health: Partial<Record<Module, Health>>;
  lastRefusedPush?: { at: Instant; detail: string };
  connectedAt: Instant | null;
}

/** `networkCredentials/{networkId}`: how we call a network. No client reads it. */
export interface Credentials {
  id: string;
  token: string;
  endpoints: Endpoints;
}

export const networks = collection<Network>('networks');
export const networkCredentials = collection<Credentials>('networkCredentials');

export const networkConnected = topic<{ networkId: string }>('network.connected');
export const networkDisconnected = topic<{ networkId: string }>('network.disconnected');

export function connectedNetworks(server: Server): Promise<Network[]> {
  return readAll(networks.in(server.db).where('status', '==', 'connected'));
}
