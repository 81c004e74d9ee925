/** The step at which reaching a companion failed. */
export type ConnectionFailure =
  | 'notFound'
  | 'refused'
  | 'timeout'
  | 'notPaired'
  | 'appOutdated'
  | 'companionOutdated'
  | 'localNetworkDenied'
  | 'relayUnreachable';
