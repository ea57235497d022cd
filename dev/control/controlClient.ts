import { updateControlsRoute, type ControlChange, type ControlState } from './controlRoutes';

/** Applies `change` on the dev server and returns its state. An empty `change` only reads. Runs on a phone too. */
export async function updateControls(apiUrl: string, change: ControlChange = {}): Promise<ControlState> {
  const { method, path, response: responseSchema } = updateControlsRoute;
  const response = await fetch(apiUrl + path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(change),
  });
  return responseSchema.parse(await response.json());
}
