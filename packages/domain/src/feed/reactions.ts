import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../contracts/common.ts';
import { personSchema } from '../contracts/users.ts';
import { LIMITS } from '../rules/limits.ts';

export const reactionCountsSchema = z.object({
  likeCount: z.int(),
  liked: z.boolean().describe('Whether the caller likes the sighting'),
  commentCount: z.int(),
});
export type ReactionCounts = z.infer<typeof reactionCountsSchema>;

export const reactionsSchema = reactionCountsSchema
  .extend({ recentLikers: z.array(personSchema).describe('At most three, newest first') })
  .meta({ id: 'Reactions' });
export type Reactions = z.infer<typeof reactionsSchema>;

export const likeSchema = z.object({ person: personSchema, createdAt: instantSchema }).meta({ id: 'Like' });
export type Like = z.infer<typeof likeSchema>;

export const commentTextSchema = textSchema(LIMITS.commentLength, 1);

export const newCommentSchema = z
  .object({
    id: idSchema.optional().describe('Client-generated idempotency key; becomes the id of the comment'),
    text: commentTextSchema,
  })
  .meta({ id: 'NewComment' });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z
  .object({
    id: idSchema,
    sightingId: idSchema,
    userId: idSchema,
    author: personSchema,
    text: z.string(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Comment' });
export type Comment = z.infer<typeof commentSchema>;
