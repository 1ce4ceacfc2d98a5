/** Opens the Crew tab with the AI picks for `jobId`, from a screen above the tabs. */
export function openCrewPicks(navigation, jobId) {
  navigation.popTo('Tabs', { screen: 'Crew', params: { order: 'picks', jobId } });
}
