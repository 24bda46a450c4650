/** Words a command's `failureReason`. A reason that the app doesn't know gets the general message. */
export function describeResetFailure(t, failureReason) {
  return t([`reset.failures.${failureReason}`, 'reset.failures.other'])
}
