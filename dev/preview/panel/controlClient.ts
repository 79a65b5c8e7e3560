import type {ControlState} from '../../controlProtocol';

export async function fetchControlState(): Promise<ControlState> {
  return (await fetch('/control/state')).json();
}

export async function postControl<Reply>(path: string, body: object): Promise<Reply> {
  const response = await fetch(`/control/${path}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  return response.json();
}
