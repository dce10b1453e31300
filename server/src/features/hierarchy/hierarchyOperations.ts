import { z } from 'zod';
import { defineUserOperation } from '../../http/userOperation.js';
import { createNode, deleteNode, listNodes, renameNode } from './hierarchyNodes.js';
import {
  hierarchyNodeCreateSchema,
  hierarchyNodeRenameSchema,
  hierarchyNodeSchema,
  kindParamsSchema,
  nodeParamsSchema,
} from './hierarchySchemas.js';

export const hierarchyOperations = [
  defineUserOperation({
    operationId: 'listHierarchyNodes',
    method: 'get',
    path: '/hierarchy',
    summary: 'List the locations, plants and processes',
    response: z.array(hierarchyNodeSchema),
    handle: ({ db, user }) => listNodes(db, user.orgId),
  }),

  defineUserOperation({
    operationId: 'createHierarchyNode',
    method: 'post',
    path: '/hierarchy/{kind}',
    summary: 'Create a node, or return the existing node with that name',
    params: kindParamsSchema,
    body: hierarchyNodeCreateSchema,
    response: hierarchyNodeSchema,
    errors: ['parent_mismatch', 'id_conflict'],
    handle: ({ db, user, params, body }) => createNode(db, user.orgId, params.kind, body),
  }),

  defineUserOperation({
    operationId: 'renameHierarchyNode',
    method: 'patch',
    path: '/hierarchy/{kind}/{id}',
    summary: 'Rename a node',
    params: nodeParamsSchema,
    body: hierarchyNodeRenameSchema,
    response: hierarchyNodeSchema,
    errors: ['name_taken'],
    handle: ({ db, user, params, body }) => renameNode(db, user.orgId, params, body.name),
  }),

  defineUserOperation({
    operationId: 'deleteHierarchyNode',
    method: 'delete',
    path: '/hierarchy/{kind}/{id}',
    summary: 'Delete a node that has no motors, with its descendants',
    params: nodeParamsSchema,
    errors: ['node_in_use'],
    handle: ({ db, user, params }) => deleteNode(db, user.orgId, params),
  }),
];
