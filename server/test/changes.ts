/** What a phone that was up to date before `act` learns from its next sync. */
export async function changesFrom(member, act) {
  const { cursor } = (await member.get('/sync')).body;
  await act();
  return (await member.get(`/sync?since=${cursor}`)).body;
}
