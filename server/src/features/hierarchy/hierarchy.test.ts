import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createHierarchy, createMotor, createNode } from '../../../test/support/assets.js';
import { createMember, type Member } from '../../../test/support/members.js';
import { useTestServer } from '../../../test/support/testServer.js';
import type { HierarchyNode } from './hierarchySchemas.js';

const server = await useTestServer();
let member: Member;

beforeEach(async () => {
  member = await createMember(server);
});

async function listNodes() {
  return (await member.api.get<HierarchyNode[]>('/hierarchy')).body;
}

describe('POST /hierarchy/{kind}', () => {
  it("creates a node with the client's id and a tidy name", async () => {
    const id = randomUUID();

    await member.api.post('/hierarchy/plant', { id, name: ' Plant   A ', parentId: null });

    expect(await listNodes()).toEqual([
      { id, orgId: member.orgId, kind: 'plant', parentId: null, name: 'Plant A' },
    ]);
  });

  it.each([
    ['case', 'Plant A', 'plant a'],
    ['white space and accented capitals', 'étage 1', ' ÉTAGE  1'],
    ['Unicode composition', 'Étage'.normalize('NFC'), 'Étage'.normalize('NFD')],
  ])('returns the existing node for a name that differs in %s', async (_, name, variant) => {
    const plant = await createNode(member, 'plant', name);

    expect(await createNode(member, 'plant', variant)).toEqual(plant);
  });

  it('creates one node for 20 concurrent requests with one name', async () => {
    const results = await Promise.all(
      Array.from({ length: 20 }, () => createNode(member, 'plant', 'Plant A')),
    );

    expect(await listNodes()).toHaveLength(1);
    expect(new Set(results.map(({ id }) => id)).size).toBe(1);
  });

  it('allows the same name under different parents', async () => {
    const riverside = await createHierarchy(member, 'Riverside');

    const harbour = await createHierarchy(member, 'Harbour');

    expect(harbour.plantId).not.toBe(riverside.plantId);
  });

  it("does not reuse another organisation's node", async () => {
    const foreignPlant = await createNode(await createMember(server), 'plant', 'Plant A');

    expect((await createNode(member, 'plant', 'Plant A')).id).not.toBe(foreignPlant.id);
  });

  it('selects the only node with that name when no parent is given', async () => {
    const { plantId } = await createHierarchy(member);

    expect((await createNode(member, 'plant', 'plant a')).id).toBe(plantId);
  });

  it('creates a parentless node when the name is ambiguous', async () => {
    await createHierarchy(member, 'Riverside');
    await createHierarchy(member, 'Harbour');

    expect((await createNode(member, 'plant', 'Plant A')).parentId).toBeNull();
  });

  it('returns a renamed node when its creation is repeated', async () => {
    const { id } = await createNode(member, 'plant', 'Plant A');
    await member.api.patch(`/hierarchy/plant/${id}`, { name: 'Plant B' });

    const { body } = await member.api.post('/hierarchy/plant', { id, name: 'Plant A' });

    expect(body).toMatchObject({ id, name: 'Plant B' });
  });

  it('refuses the id of a node of another kind', async () => {
    const { id } = await createNode(member, 'location', 'Riverside');

    const { body } = await member.api.post('/hierarchy/plant', { id, name: 'Plant A' });

    expect(body).toMatchObject({ code: 'id_conflict' });
  });

  it.each(['location', 'process'])('refuses a location as the parent of a %s', async (kind) => {
    const { id: parentId } = await createNode(member, 'location', 'Riverside');

    const { body } = await member.api.post(`/hierarchy/${kind}`, { name: 'Child', parentId });

    expect(body).toMatchObject({ code: 'parent_mismatch' });
  });
});

describe('PATCH /hierarchy/{kind}/{id}', () => {
  it("changes the case of a node's own name", async () => {
    const { id } = await createNode(member, 'plant', 'plant a');

    await member.api.patch(`/hierarchy/plant/${id}`, { name: 'Plant A' });

    expect(await listNodes()).toMatchObject([{ id, name: 'Plant A' }]);
  });

  it("refuses a sibling's name", async () => {
    await createNode(member, 'location', 'Riverside');
    const { id } = await createNode(member, 'location', 'Harbour');

    const response = await member.api.patch(`/hierarchy/location/${id}`, { name: 'RIVERSIDE' });

    expect(response).toMatchObject({ status: 409, body: { code: 'name_taken' } });
  });
});

describe('DELETE /hierarchy/{kind}/{id}', () => {
  it('deletes a node with its descendants', async () => {
    const { locationId } = await createHierarchy(member);

    await member.api.delete(`/hierarchy/location/${locationId}`);

    expect(await listNodes()).toEqual([]);
  });

  it.each(['location', 'plant', 'process'] as const)(
    "refuses to delete the %s of a motor's process",
    async (kind) => {
      const path = await createHierarchy(member);
      await createMotor(member, { processId: path.processId });

      const response = await member.api.delete(`/hierarchy/${kind}/${path[`${kind}Id`]}`);

      expect(response).toMatchObject({ status: 409, body: { code: 'node_in_use' } });
    },
  );

  it('lets only one of a deletion and a concurrent motor creation succeed', async () => {
    const { plantId } = await createHierarchy(member);

    const responses = await Promise.all([
      member.api.delete(`/hierarchy/plant/${plantId}`),
      member.api.post('/motors', { name: 'Tower fan 1', plantId }),
    ]);

    expect(responses.map(({ status }) => status)).toBeOneOf([
      [204, 404],
      [409, 200],
    ]);
  });
});
