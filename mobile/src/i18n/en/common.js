import { counted } from "../counted";

export default {
  "common.appName": "Grouped Mail",
  "common.back": "Back",
  "common.cancel": "Cancel",
  "common.delete": "Delete",
  "common.retry": "Try again",
  "common.save": "Save",
  "common.yesterday": "Yesterday",
  "common.unknownSender": "Unknown sender",
  "common.showPassword": "Show password",
  "common.hidePassword": "Hide password",

  "start.failed": "Grouped Mail cannot start",
  "start.otherTab": "It is already open in another tab. Close that tab, then reload this one.",
  "start.insecureOrigin":
    "Browsers keep mail only for secure pages. Open this one over HTTPS or on localhost.",
  "start.noApiUrl": "This build has no backend address. Set EXPO_PUBLIC_API_URL and build it again.",
  "start.needsHttps":
    "The backend's address must start with https://. Change EXPO_PUBLIC_API_URL and build again.",

  "delete.title": ({ count }) => `Delete ${counted(count, "message")}?`,
  "delete.body": "They will be moved to Trash.",
  "delete.permanentTitle": ({ count }) => `Delete ${counted(count, "message")} permanently?`,
  "delete.permanentBody": "Mail deleted from Trash cannot be brought back.",

  "certificate.title": "Trust this server?",
  "certificate.body":
    "{host}:{port} has a certificate that no known authority vouches for under this name. Trust it only if the fingerprint matches your server's.",
  "certificate.changedTitle": "The certificate has changed",
  "certificate.changedBody":
    "{host}:{port} now has a different certificate from the one you trusted. If you did not expect this, someone may be intercepting the connection. Your password was not sent.",
  "certificate.subject": "Subject",
  "certificate.issuer": "Issuer",
  "certificate.fingerprint": "SHA-256 fingerprint",
  "certificate.trust": "Trust",
};
