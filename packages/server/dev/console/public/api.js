/** Sends a GET, or a POST when `body` is given. Throws the server's message. */
export async function fetchJson(path, body) {
  const response = await fetch(
    `/api${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }
  );
  const result = await response.json();
  if (!response.ok) throw new Error(result.message);
  return result;
}
