import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/commonSchemas.js';

const hierarchyKindSchema = z.enum(['location', 'plant', 'process']).meta({ id: 'HierarchyKind' });

export const kindParamsSchema = z.object({ kind: hierarchyKindSchema });
export const nodeParamsSchema = z.object({ kind: hierarchyKindSchema, id: idSchema });

export const hierarchyNodeSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    kind: hierarchyKindSchema,
    parentId: idSchema.nullable(),
    name: z.string(),
  })
  .meta({ id: 'HierarchyNode' });

export const hierarchyNodeCreateSchema = z
  .object({ id: idSchema.optional(), name: nameSchema, parentId: idSchema.nullable().optional() })
  .meta({ id: 'HierarchyNodeCreate' });

export const hierarchyNodeRenameSchema = z
  .object({ name: nameSchema })
  .meta({ id: 'HierarchyNodeRename' });

export type HierarchyKind = z.infer<typeof hierarchyKindSchema>;
export type HierarchyNode = z.infer<typeof hierarchyNodeSchema>;
export type HierarchyNodeCreate = z.infer<typeof hierarchyNodeCreateSchema>;
export type NodeReference = z.infer<typeof nodeParamsSchema>;
