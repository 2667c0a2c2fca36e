import { z } from 'zod';
import {
  byIdSchema,
  createPageSchema,
  createTextSchema,
  fileSchema,
  homeCountSchema,
  idSchema,
  instantSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { ADMINS, RESIDENTS, RESIDENTS_AND_ADMINS, type EndpointGroup } from './endpoint';

export const ballotChoiceSchema = z.enum(['approve', 'oppose']);
export type BallotChoice = z.infer<typeof ballotChoiceSchema>;

const tallySchema = z.object({ approve: z.number(), oppose: z.number(), noBallot: z.number() });
export type Tally = z.infer<typeof tallySchema>;

const voteSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  opensAt: z.string(),
  closesAt: z.string(),
  status: z.enum(['draft', 'open', 'closed']),
  /** The caller's own home's ballot. */
  choice: ballotChoiceSchema.nullable(),
  voterName: z.string().nullable(),
  isVoter: z.boolean(),
  /** Null for residents until the vote closes. */
  tally: tallySchema.nullable(),
});

export type Vote = z.infer<typeof voteSchema>;

export const voteSummarySchema = voteSchema.pick({
  id: true,
  title: true,
  closesAt: true,
  status: true,
  choice: true,
});
export type VoteSummary = z.infer<typeof voteSummarySchema>;

const voteFieldsSchema = z.object({
  title: createTextSchema(100),
  body: z.string().trim().max(10_000),
  opensAt: instantSchema,
  closesAt: instantSchema,
});
export type VoteFields = z.output<typeof voteFieldsSchema>;

export const voteEndpoints = {
  listVotes: {
    method: 'GET',
    path: '/votes',
    access: RESIDENTS_AND_ADMINS,
    input: pageInputSchema,
    output: createPageSchema(voteSchema),
    topics: ['votes', 'members'],
  },
  getVote: {
    method: 'GET',
    path: '/votes/:id',
    access: RESIDENTS_AND_ADMINS,
    input: byIdSchema,
    output: voteSchema,
    topics: ['votes', 'members'],
  },
  castBallot: {
    method: 'PUT',
    path: '/votes/:id/ballot',
    access: RESIDENTS,
    input: byIdSchema.extend({ choice: ballotChoiceSchema }),
    output: voteSchema,
  },
  createVote: {
    method: 'POST',
    path: '/votes',
    access: ADMINS,
    input: voteFieldsSchema,
    output: voteSchema,
  },
  /** Once a vote is open, only a later `closesAt` is accepted. */
  updateVote: {
    method: 'PATCH',
    path: '/votes/:id',
    access: ADMINS,
    input: voteFieldsSchema.partial().extend({ id: idSchema }),
    output: voteSchema,
  },
  deleteVote: {
    method: 'DELETE',
    path: '/votes/:id',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
  remindVoters: {
    method: 'POST',
    path: '/votes/:id/reminders',
    access: ADMINS,
    input: byIdSchema,
    output: homeCountSchema,
  },
  exportVote: {
    method: 'GET',
    path: '/votes/:id/export',
    access: ADMINS,
    input: byIdSchema,
    output: fileSchema,
  },
} satisfies EndpointGroup;
