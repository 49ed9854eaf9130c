import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;
const MAX_MESSAGE_COUNT = 4;

interface SmsMessage {
  phone: string;
  text: string;
}

/** Returns the newest messages first, or null while the server does not answer. */
function useSmsMessages(): SmsMessage[] | null {
  const [messages, setMessages] = useState<SmsMessage[] | null>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch('/dev/sms').catch(() => null);
      setMessages(response?.ok ? await response.json() : null);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return messages;
}

export function SmsInbox() {
  const messages = useSmsMessages();
  if (messages === null) {
    return <p className="hint">The server is not answering. Retrying…</p>;
  }
  if (messages.length === 0) {
    return <p className="hint">PINs and order updates arrive here.</p>;
  }
  return (
    <ul className="messages" aria-live="polite">
      {messages.slice(0, MAX_MESSAGE_COUNT).map(({ phone, text }, index) => (
        <li key={index}>
          <small>To {phone}</small>
          {text
            .split(/\b(\d{6})\b/)
            .map((part, partIndex) =>
              partIndex % 2 === 1 ? <mark key={partIndex}>{part}</mark> : part,
            )}
        </li>
      ))}
    </ul>
  );
}
