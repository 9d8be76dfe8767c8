import { createModelFixture } from './modelFixtures';

async function createThumbnailFixture({ hasModel }) {
  const fixture = await createModelFixture();
  if (hasModel) await fixture.ensureModel(fixture.projectId);
  const readRepairedThumbnail = async () => {
    await fixture.repairThumbnail(fixture.projectId);
    return fixture.readText(fixture.getRecord().project.thumbPath);
  };
  return { ...fixture, readRepairedThumbnail };
}

describe('repairThumbnail', () => {
  it("replaces the photo with the head's render once, and preserves updatedAt", async () => {
    const fixture = await createThumbnailFixture({ hasModel: true });
    const { thumbPath, updatedAt } = fixture.getRecord().project;
    await Promise.all([fixture.readRepairedThumbnail(), fixture.readRepairedThumbnail()]);

    expect(await fixture.readRepairedThumbnail()).toBe('head glassesOn=false');
    expect(fixture.mediaWorker.renderImages).toHaveBeenCalledTimes(1);
    expect(fixture.getRecord().project.updatedAt).toBe(updatedAt);
    expect(await fixture.storage.hasFile(thumbPath)).toBe(false);
  });

  it.each([
    [{ glassesOn: true }, 1],
    [{ hairStyleId: 'afro' }, 1],
    [{ hairColorId: 'red' }, 1],
    [{ hairOffsetY: -12 }, 1],
    [{ hairScale: 1.05 }, 1],
    [{ name: 'Renamed' }, 0],
  ])('after the change %j renders %d times', async (changes, expectedRenderCount) => {
    const fixture = await createThumbnailFixture({ hasModel: true });
    await fixture.actions.updateProject(fixture.projectId, { hairStyleId: 'bob' });
    await fixture.readRepairedThumbnail();
    fixture.mediaWorker.renderImages.mockClear();

    await fixture.actions.updateProject(fixture.projectId, changes);
    await fixture.readRepairedThumbnail();
    expect(fixture.mediaWorker.renderImages).toHaveBeenCalledTimes(expectedRenderCount);
  });

  it.each([
    [false, 'photo'],
    [true, 'head glassesOn=false'],
  ])('restores a missing file with hasModel=%s', async (hasModel, expectedContents) => {
    const fixture = await createThumbnailFixture({ hasModel });
    await fixture.readRepairedThumbnail();
    await fixture.storage.removePath(fixture.getRecord().project.thumbPath);
    expect(await fixture.readRepairedThumbnail()).toBe(expectedContents);
  });

  it('keeps the thumbnail after a failed render and succeeds on the next call', async () => {
    const fixture = await createThumbnailFixture({ hasModel: true });
    fixture.mediaWorker.renderImages.mockRejectedValueOnce(new Error('WebGL context lost'));
    expect(await fixture.readRepairedThumbnail()).toBe('thumbnail');
    expect(await fixture.readRepairedThumbnail()).toBe('head glassesOn=false');
  });
});
