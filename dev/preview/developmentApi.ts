export interface Inbox {
  logins: {email: string; description: string}[];
  mails: {recipient: string; subject: string}[];
}

/** Set by `npm run dev`. Without it, the browser tests' server serves both the preview and the API. */
export const DEVELOPMENT_API_URL = process.env.EXPO_PUBLIC_API_URL;

export const fetchInbox = async (): Promise<Inbox> =>
  DEVELOPMENT_API_URL
    ? (await fetch(`${DEVELOPMENT_API_URL}/dev/inbox`)).json()
    : {logins: [], mails: []};
