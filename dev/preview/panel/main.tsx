import { useRef, type ReactElement } from 'react';
import { mount } from '../mount';
import { ConditionsCard } from './ConditionsCard';
import { SignInCard } from './SignInCard';
import { Stage } from './Stage';
import { TagsCard } from './TagsCard';

function Preview(): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <>
      <Stage frame={frame} />
      <aside className="panel">
        <header>
          <h1>Doorpost preview</h1>
          <p>
            The real app on the real server. This panel plays the world around
            the phone, in the invented town of Eastfield.
          </p>
        </header>
        <SignInCard frame={frame} />
        <TagsCard />
        <section className="card">
          <h2 data-step="3">Tick, sign and submit</h2>
          <p>
            To see the report arrive,{' '}
            <a href="/" target="_blank" rel="noopener">
              open a second device
            </a>
            , sign in as Olivia and go to Reports.
          </p>
        </section>
        <ConditionsCard />
      </aside>
    </>
  );
}

mount(<Preview />);
