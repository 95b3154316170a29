import { NAME_SAMPLE, personName } from "../mail/names.js";
import { NAMED, ONLY_COPIED } from "./marks.js";
import { TALLIED_LINKS } from "./scope.js";

/** Columns for `nameOf`, given a `people` row. Only mail in scope counts, so spam cannot rename anyone. */
export const nameColumns = (inScope) => {
  const latestName = (copied) =>
    `(SELECT name FROM tallies AS t CROSS JOIN links USING (position, messageId, personId)
      WHERE t.personId = people.id AND t.marks & ${NAMED | ONLY_COPIED} = ${NAMED | copied} AND ${inScope("t")}
      ORDER BY +t.position DESC LIMIT 1)`;
  return `people.email, people.contactName,
    ${latestName(0)} AS latestName,
    ${latestName(ONLY_COPIED)} AS copiedName,
    (SELECT json_group_array((SELECT name FROM links WHERE (position, messageId, personId) = (recent.position, recent.messageId, people.id)))
     FROM (SELECT l.position, l.messageId FROM ${TALLIED_LINKS}
           WHERE t.personId = people.id AND NOT t.marks & ${ONLY_COPIED} AND ${inScope("t")}
           ORDER BY l.position DESC LIMIT ${NAME_SAMPLE}) AS recent) AS recentNames`;
};

export const nameOf = ({ email, contactName, latestName, copiedName, recentNames: stored }) => {
  const recentNames = JSON.parse(stored);
  return personName({
    email,
    contactName,
    recentNames,
    latestName: recentNames.length ? latestName : copiedName,
  });
};
