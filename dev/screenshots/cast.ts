import {
  registerOwner,
  signInMember,
  type BackendUrls,
  type Member,
} from '../builders/members';
import { PEOPLE } from '../demo/people';
import { createLongNamedOrganization } from './longNames';

/** The people that all scenes share. A scene that changes what the server holds brings its own. */
export interface Cast {
  owner: Member;
  admin: Member;
  caretaker: Member;
  unpaidOwner: Member;
  unpaidCaretaker: Member;
  /** Has paid, and has set nothing up. */
  emptyOwner: Member;
  longOwner: Member;
  longCaretaker: Member;
}

export async function assembleCast(backend: BackendUrls): Promise<Cast> {
  const longNamed = await createLongNamedOrganization(backend);
  return {
    owner: await signInMember(backend, PEOPLE.olivia.email),
    admin: await signInMember(backend, PEOPLE.daniel.email),
    caretaker: await signInMember(backend, PEOPLE.mara.email),
    unpaidOwner: await signInMember(backend, PEOPLE.nora.email),
    unpaidCaretaker: await signInMember(backend, PEOPLE.sam.email),
    emptyOwner: await registerOwner(backend),
    longOwner: longNamed.owner,
    longCaretaker: longNamed.caretaker,
  };
}
