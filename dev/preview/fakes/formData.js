function decodeFilePart({ uri, name, type }) {
  const bytes = Uint8Array.from(atob(uri.split(',')[1]), (character) => character.charCodeAt(0));
  return new File([bytes], name, { type });
}

/** Makes `FormData` accept a `{uri, name, type}` part, as React Native's does. `uri` is a data URL. */
export function emulateFileParts() {
  window.FormData = class extends FormData {
    append(name, value) {
      super.append(name, value.uri ? decodeFilePart(value) : value);
    }
  };
}
