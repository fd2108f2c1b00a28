import { SECOND } from '@doorpost/domain';
import { useEffect, useState } from 'react';
import type { Mail } from '../../../server/src/mail/mailer';
import { fetchMails } from '../../builders/mails';

export function useLatestMail(): Mail | undefined {
  const [mails, setMails] = useState<Mail[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => fetchMails('/mailbox').then(setMails, () => setMails([])),
      SECOND / 2,
    );
    return () => clearInterval(timer);
  }, []);
  return mails[0];
}
