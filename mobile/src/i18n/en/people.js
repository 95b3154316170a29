import { counted } from "../counted";

const number = (count) => count.toLocaleString("en");

export default {
  "people.title": "People",
  "people.count": ({ people }) => counted(people, "person", "people"),
  "people.unread": ({ unread }) => `${number(unread)} unread`,
  "people.starred": "starred",
  "people.hasAttachments": "has attachments",
  "people.noSubject": "(no subject)",
  "people.search": "Search",
  "people.searchExample": "Search people and mail",
  "people.clearSearch": "Clear search",
  "people.refresh": "Refresh",
  "people.compose": "Compose",
  "people.loading": "Loading mail",
  "people.progress": ({ done, total }) => `Loading mail: ${number(done)} of ${number(total)}`,
  "people.noMatch": "No messages match",
  "people.clearFilters": "Clear filters",
  "people.noMail": "No mail here",
  "people.noMailHint": "New mail appears under the person who sent it.",

  "scope.title": "Show mail from",
  "scope.button": "Show mail from: {label}",
  "scope.all": "All accounts",
  "scope.inboxes": "All inboxes",
  "scope.folderOf": "{folder} in {email}",

  "filter.unread": "Unread",
  "filter.starred": "Starred",
  "filter.attachments": "Attachments",
  "filter.addressBook": "Address book",
  "filter.contactsHint": "Allow contacts in Settings",

  "swipe.read": "Mark read",
  "swipe.unread": "Mark unread",
  "swipe.star": "Star",
  "swipe.unstar": "Unstar",
  "swipe.archive": "Archive",
  "swipe.delete": "Delete",
  "swipe.archived": ({ count }) => (count ? `Archived ${counted(count, "message")}` : "Nothing to archive"),

  "banner.offline": "You're offline. Showing saved mail.",
  "banner.accountsOffline": ({ emails }) =>
    `${emails.join(", ")} ${emails.length > 1 ? "are" : "is"} offline. Showing saved mail.`,
  "banner.edit": "Edit",
  "banner.passwordFor": "Enter the password or app password for {email} on {imapHost}.",
  "banner.checking": "Checking…",
  "banner.updatePassword": "Update password",
  "banner.reviewCertificate": "Review certificate",
};
