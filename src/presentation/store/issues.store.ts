import type { Session } from '../../runtime/session';

export function createIssuesStore({ services: { issues }, resources }: Session) {
  return {
    ...issues,
    ownIssues: resources.defineResource(issues.listOwnIssues),
    queue: resources.defineResource(issues.listIssueQueue),
    issue: resources.defineResource(issues.getIssue),
  };
}
