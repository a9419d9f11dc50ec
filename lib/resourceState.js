import { isConnectionError } from './api/errors';

// A resource is `{ data, error, isStale, updatedAt, retry }`. `data` is undefined until the first result.

/** Decides what a screen shows for a resource: 'forbidden', 'ready', 'offline', 'error' or 'loading'. */
export function getResourceState({ data, error }, isOnline) {
  if (error?.reason === 'PERMISSION_DENIED') return 'forbidden';
  if (data !== undefined) return 'ready';
  if (!isOnline && (!error || isConnectionError(error))) return 'offline';
  return error ? 'error' : 'loading';
}

/** One resource whose data has the keys of `resourcesByName`, present once all of them have loaded. */
export function combineResources(resourcesByName) {
  const resources = Object.values(resourcesByName);
  const isLoaded = resources.every((resource) => resource.data !== undefined);
  return {
    data: isLoaded
      ? Object.fromEntries(Object.entries(resourcesByName).map(([name, { data }]) => [name, data]))
      : undefined,
    error: resources.find((resource) => resource.error)?.error ?? null,
    isStale: resources.some((resource) => resource.isStale),
    updatedAt: isLoaded ? Math.min(...resources.map((resource) => resource.updatedAt)) : null,
    retry: () => Promise.all(resources.map((resource) => resource.retry())),
  };
}

export function mapResource(resource, transformData) {
  return { ...resource, data: resource.data === undefined ? undefined : transformData(resource.data) };
}
