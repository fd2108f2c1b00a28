const login = (displayName: string, email: string, about: string) => ({
  displayName,
  email,
  about,
});

/** The demo's test logins. Everyone is invented. */
export const PEOPLE = {
  mara: login('Mara Keller', 'mara@brightside.example', 'Caretaker'),
  olivia: login('Olivia Hart', 'olivia@brightside.example', 'Owner'),
  daniel: login('Daniel Okafor', 'daniel@brightside.example', 'Administrator'),
  tomas: login('Tomas Brandt', 'tomas@brightside.example', 'Caretaker'),
  aylin: login('Aylin Demir', 'aylin@brightside.example', 'Caretaker'),
  nora: login('Nora Lindqvist', 'nora@keystone.example', 'Owner, unpaid'),
  sam: login('Sam Porter', 'sam@keystone.example', 'Caretaker, unpaid'),
};

/** Those that the terminal and the preview offer. */
export const LOGINS = [
  PEOPLE.olivia,
  PEOPLE.daniel,
  PEOPLE.mara,
  PEOPLE.tomas,
  PEOPLE.nora,
  PEOPLE.sam,
];
