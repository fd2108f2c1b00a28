import { useState, type ReactElement, type RefObject } from 'react';
import { codeIn } from '../../builders/mails';
import { LOGINS } from '../../demo/people';
import { useLatestMail } from './useLatestMail';

interface Props {
  frame: RefObject<HTMLIFrameElement | null>;
}

function paste(field: HTMLInputElement, text: string): void {
  field.focus();
  // React wraps the field's own setter, and would not take this for the user's doing.
  Reflect.set(HTMLInputElement.prototype, 'value', text, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

export function SignInCard({ frame }: Props): ReactElement {
  const [missingField, setMissingField] = useState<string | null>(null);
  const mail = useLatestMail();
  const code = mail && codeIn(mail);

  function typeInto(label: string, text: string): void {
    const fields =
      frame.current?.contentDocument?.querySelectorAll('input') ?? [];
    const field = [...fields].find(
      input => input.ariaLabel?.startsWith(label) && input.checkVisibility(),
    );
    setMissingField(field ? null : label);
    if (field) {
      paste(field, text);
    }
  }

  return (
    <section className="card">
      <h2 data-step="1">Sign in</h2>
      <p role="status">
        {missingField
          ? `The app shows no “${missingField}” field. If it is signed in, sign out first.`
          : 'Pick someone to fill in their address, then tap “Send code”.'}
      </p>
      <div className="tiles">
        {LOGINS.map(({ email, displayName, about }) => (
          <button
            key={email}
            title={email}
            onClick={() => typeInto('E-mail address', email)}
          >
            {displayName} <small>{about}</small>
          </button>
        ))}
      </div>
      <div className="mail" aria-live="polite">
        <div>
          <small>{mail ? `Mail to ${mail.to}` : 'Mailbox'}</small>
          {mail?.subject ?? 'The code appears here.'}
        </div>
        {code && (
          <button
            className="primary"
            onClick={() => typeInto('Sign-in code', code)}
          >
            Type it in
          </button>
        )}
      </div>
    </section>
  );
}
