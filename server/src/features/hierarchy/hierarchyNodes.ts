import type { Database } from '../../database/database.js';
import { isUniqueViolation } from '../../database/databaseErrors.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { lockOrganisation } from '../account/organisations.js';
import type {
  HierarchyKind,
  HierarchyNode,
  HierarchyNodeCreate,
  NodeReference,
} from './hierarchySchemas.js';
import { collapseWhitespace, getNameKey } from './nodeNames.js';

const NODE_COLUMNS = ['id', 'orgId', 'kind', 'parentId', 'name'] as const;
const PARENT_KINDS = { location: null, plant: 'location', process: 'plant' } as const;

export function listNodes(db: Database, orgId: string): Promise<HierarchyNode[]> {
  return selectNodes(db, orgId).orderBy('nameKey').orderBy('id').execute();
}

export function getNode(
  db: Database,
  orgId: string,
  { kind, id }: NodeReference,
): Promise<HierarchyNode> {
  return selectNodes(db, orgId)
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError(kind, id));
}

/** Returns the existing node if there is one with that id or name. */
export async function createNode(
  db: Database,
  orgId: string,
  kind: HierarchyKind,
  { id, name, parentId = null }: HierarchyNodeCreate,
): Promise<HierarchyNode> {
  await lockOrganisation(db, orgId);
  await assertValidParent(db, orgId, kind, parentId);
  const existingNode =
    (await findNodeByClientId(db, orgId, kind, id)) ??
    (await findNodeByName(db, orgId, { kind, parentId, name }));
  if (existingNode) {
    return existingNode;
  }
  // Under the lock, the only conflict left is another organisation inserting the same id.
  return db
    .insertInto('hierarchyNodes')
    .values({ id, orgId, kind, parentId, ...getNameColumns(name) })
    .onConflict((conflict) => conflict.doNothing())
    .returning(NODE_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError(kind, String(id)));
}

export async function renameNode(
  db: Database,
  orgId: string,
  reference: NodeReference,
  name: string,
): Promise<HierarchyNode> {
  await lockOrganisation(db, orgId);
  const node = await getNode(db, orgId, reference);
  try {
    return await db
      .updateTable('hierarchyNodes')
      .set(getNameColumns(name))
      .where('id', '=', node.id)
      .returning(NODE_COLUMNS)
      .executeTakeFirstOrThrow();
  } catch (error) {
    throw isUniqueViolation(error)
      ? new ApiError('name_taken', `Another ${node.kind} with that parent is named "${name}"`)
      : error;
  }
}

/** Also deletes the node's descendants. */
export async function deleteNode(
  db: Database,
  orgId: string,
  reference: NodeReference,
): Promise<void> {
  await lockOrganisation(db, orgId);
  const { kind, id } = await getNode(db, orgId, reference);
  // A motor stores all of its ancestors, so one column also covers the descendants.
  const motor = await db
    .selectFrom('motors')
    .select('id')
    .where('orgId', '=', orgId)
    .where(`${kind}Id`, '=', id)
    .limit(1)
    .executeTakeFirst();
  if (motor) {
    throw new ApiError('node_in_use', `${kind} ${id} has motors`);
  }
  await db.deleteFrom('hierarchyNodes').where('id', '=', id).execute();
}

function selectNodes(db: Database, orgId: string) {
  return db.selectFrom('hierarchyNodes').select(NODE_COLUMNS).where('orgId', '=', orgId);
}

function getNameColumns(name: string) {
  return { name: collapseWhitespace(name), nameKey: getNameKey(name) };
}

async function assertValidParent(
  db: Database,
  orgId: string,
  kind: HierarchyKind,
  parentId: string | null,
): Promise<void> {
  if (parentId === null) {
    return;
  }
  const parent = await selectNodes(db, orgId)
    .where('id', '=', parentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('parent', parentId));
  if (parent.kind !== PARENT_KINDS[kind]) {
    throw new ApiError('parent_mismatch', `A ${parent.kind} cannot be the parent of a ${kind}`);
  }
}

async function findNodeByClientId(
  db: Database,
  orgId: string,
  kind: HierarchyKind,
  id: string | undefined,
): Promise<HierarchyNode | undefined> {
  if (id === undefined) {
    return undefined;
  }
  const node = await db
    .selectFrom('hierarchyNodes')
    .select(NODE_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  if (node && node.orgId !== orgId) {
    throw createNotFoundError(kind, id);
  }
  if (node && node.kind !== kind) {
    throw new ApiError('id_conflict', `id ${id} belongs to a ${node.kind}`);
  }
  return node;
}

/** With a null `parentId`, a name that is unique among all nodes of `kind` also matches. */
async function findNodeByName(
  db: Database,
  orgId: string,
  { kind, parentId, name }: Pick<HierarchyNode, 'kind' | 'parentId' | 'name'>,
): Promise<HierarchyNode | undefined> {
  const matches = await selectNodes(db, orgId)
    .where('kind', '=', kind)
    .where('nameKey', '=', getNameKey(name))
    .execute();
  if (parentId === null && matches.length === 1) {
    return matches[0];
  }
  return matches.find((node) => node.parentId === parentId);
}
