import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../workspace/workspace-context';
import type { RouteRequest } from './request';

const PATHNAME_BY_KIND = {
  picker: '/picker',
  newMaterial: '/materials/new',
  substance: '/materials/substances',
  referenceOil: '/materials/reference-oils',
  backupImport: '/backup-import',
  importReview: '/import/review',
} as const;

/** Returns the function that stores a request and opens the route that serves it. */
export function useOpenRequest(): (request: RouteRequest) => void {
  const { services, requestsById } = useWorkspace();
  return (request) => {
    const requestId = services.createId();
    requestsById.set(requestId, request);
    router.push({ pathname: PATHNAME_BY_KIND[request.kind], params: { requestId } });
  };
}

/** Takes a request out of the store. Returns `undefined` for an unknown id, as after a restart. */
export function useRequest<Kind extends RouteRequest['kind']>(
  kind: Kind,
  requestId: string,
): Extract<RouteRequest, { kind: Kind }> | undefined {
  const { requestsById } = useWorkspace();
  const [request] = useState(() => requestsById.get(requestId));
  useEffect(() => {
    requestsById.delete(requestId);
  }, [requestsById, requestId]);
  return request?.kind === kind ? (request as Extract<RouteRequest, { kind: Kind }>) : undefined;
}
