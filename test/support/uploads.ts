import NativeFormData from "react-native/Libraries/Network/FormData";

/** Stands in for a phone's XMLHttpRequest. Gives the requests as they are sent, each to be ended by the test. */
export function catchUploads() {
  const sent = [];
  globalThis.FormData = NativeFormData;
  globalThis.XMLHttpRequest = class {
    upload = {};
    headers = {};
    open = (_method, url) => (this.path = url.replace(/^.*?\/api/, ""));
    setRequestHeader = (name, value) => (this.headers[name] = value);
    send(form) {
      this.parts = form.getParts();
      sent.push(this);
    }
    abort() {
      this.aborted = true;
      this.onabort();
    }
    answer(body) {
      Object.assign(this, { status: body.refusedWith ?? 200, responseText: JSON.stringify(body) });
      this.onload();
    }
  };
  return sent;
}
