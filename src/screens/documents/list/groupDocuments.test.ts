import { createDocument, createDocuments } from '../../../../test/documentFactories';
import { groupDocuments } from './groupDocuments';

const letter = createDocument({ category: 'other' });

describe('groupDocuments', () => {
  it('orders the groups by category and omits empty ones', () => {
    const documents = [
      letter,
      createDocument({ category: 'tax' }),
      createDocument({ category: 'statement' }),
    ];

    const groups = groupDocuments(documents, { shouldTruncate: false });

    expect(groups.map(({ title }) => title)).toEqual(['Statements', 'Tax', 'Other']);
  });

  it('truncates a long group to three documents and a link', () => {
    const newestStatements = createDocuments(3);
    const olderStatements = [createDocument({ readAt: null }), createDocument()];

    const [group] = groupDocuments([...newestStatements, ...olderStatements, letter], {
      shouldTruncate: true,
    });

    expect(group.items).toEqual([
      ...newestStatements,
      expect.objectContaining({ documentCount: 5, hiddenUnreadCount: 1 }),
    ]);
  });

  it('does not replace a single document with a link', () => {
    const statements = createDocuments(4);

    const [group] = groupDocuments([...statements, letter], { shouldTruncate: true });

    expect(group.items).toEqual(statements);
  });

  it('does not truncate the only group', () => {
    const statements = createDocuments(10);

    const [group] = groupDocuments(statements, { shouldTruncate: true });

    expect(group.items).toEqual(statements);
  });
});
