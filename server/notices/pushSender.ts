export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  send(messages: PushMessage[]): Promise<unknown>;
}

export const expoPushSender = (url: string): PushSender => ({
  async send(messages) {
    const reply = await fetch(url, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(messages),
    });
    if (!reply.ok) throw new Error(`The push service answered ${reply.status}`);
    return reply.json();
  },
});
