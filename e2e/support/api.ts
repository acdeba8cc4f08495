export const API_URL = `http://127.0.0.1:${process.env.API_PORT}`;

export type Member = {
  id: string;
  tenant: string;
  name: string;
  email: string;
  password: string;
  token: string;
};

/** Calls the API as `member`, to set up or inspect data. Throws on an error response. */
export async function callApi(
  member: Pick<Member, 'token'>,
  method: string,
  path: string,
  body?: object,
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${member.token}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** The date `dayOffset` days from today, in the test companies' time zone. */
export function getDate(dayOffset = 0) {
  const instant = new Date(Date.now() + dayOffset * 24 * 60 * 60 * 1000);
  return instant.toLocaleDateString('en-CA', { timeZone: 'America/Sao_Paulo' });
}
