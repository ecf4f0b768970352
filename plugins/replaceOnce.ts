/** Fails when Expo's template has changed, so that an upgrade cannot drop a protection unnoticed. */
export function replaceOnce(template: string, anchor: RegExp, replacement: string): string {
  if (!anchor.test(template)) throw new Error(`The native template no longer contains ${anchor}.`);
  return template.replace(anchor, replacement);
}
