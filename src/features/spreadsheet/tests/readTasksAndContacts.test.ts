import { readFirstRow } from './readSheet';

describe('reading tasks', () => {
  it('creates a follow-up with the next step as its note', async () => {
    const { tasks } = await readFirstRow(
      'Objekt;WV;To-do',
      'Loft;12.01.2027;Anrufen',
    );

    expect(tasks).toEqual([
      { kind: 'followup', dueAt: '2027-01-12T08:00:00.000Z', note: 'Anrufen' },
    ]);
  });

  it('takes the order of day and month from another row', async () => {
    const { tasks } = await readFirstRow(
      'Title;Follow-up',
      'Loft;02/03/2027',
      'Villa;02/15/2027',
    );

    expect(tasks?.[0]?.dueAt).toBe('2027-02-03T08:00:00.000Z');
  });

  it('combines a date with the time in the next column', async () => {
    const { tasks } = await readFirstRow(
      'Objekt;Besichtigung;Uhrzeit',
      'Loft;12.01.2027;17:30',
    );

    expect(tasks).toEqual([
      { kind: 'viewing', dueAt: '2027-01-12T16:30:00.000Z', note: '' },
    ]);
  });

  it('keeps a past viewing as a note', async () => {
    expect(
      await readFirstRow('Objekt;Besichtigung', 'Loft;02.12.2026'),
    ).toMatchObject({
      property: { notes: 'Besichtigung: 02.12.2026' },
      tasks: [],
    });
  });

  it.each(['abgesagt', 'gekauft'])(
    'creates no task for the status %s',
    async status => {
      const { tasks } = await readFirstRow(
        'Objekt;Status;WV',
        `Loft;${status};12.01.2027`,
      );

      expect(tasks).toEqual([]);
    },
  );
});

describe('reading contacts', () => {
  it('gives each detail to the name on its left or the role in its header', async () => {
    const { contacts } = await readFirstRow(
      'Objekt;Makler;Telefon;Eigentümer;Telefon;E-Mail Makler',
      'Loft;Jana Brandt;030 23125001;Uwe Lenz;030 23125002;jana@example.org',
    );

    expect(contacts).toMatchObject([
      {
        type: 'agent',
        name: 'Jana Brandt',
        phone: '030 23125001',
        email: 'jana@example.org',
      },
      { type: 'owner', name: 'Uwe Lenz', phone: '030 23125002', email: null },
    ]);
  });

  it('reads "Makler" beside "Ansprechpartner" as the company', async () => {
    const { contacts } = await readFirstRow(
      'Objekt;Makler;Ansprechpartner',
      'Loft;Kranich & Partner;Jana Brandt',
    );

    expect(contacts).toMatchObject([
      { name: 'Jana Brandt', company: 'Kranich & Partner' },
    ]);
  });

  it('reads "Name" in a list of addresses and phone numbers as the contact', async () => {
    expect(
      await readFirstRow(
        'Name;Straße;Telefon',
        'Uwe Lenz;Am Markt 3;030 23125002',
      ),
    ).toMatchObject({
      property: { title: 'Am Markt 3' },
      contacts: [{ name: 'Uwe Lenz' }],
    });
  });

  it('splits a cell that holds name, phone and e-mail', async () => {
    const { contacts } = await readFirstRow(
      'Objekt;Kontakt',
      'Loft;Frau Brandt, Tel. 0171 3920012, jana@example.org',
    );

    expect(contacts).toMatchObject([
      { name: 'Frau Brandt', phone: '0171 3920012', email: 'jana@example.org' },
    ]);
  });

  it.each(['ja', 'privat'])('creates no contact named "%s"', async text => {
    expect(await readFirstRow('Objekt;Makler', `Loft;${text}`)).toMatchObject({
      property: { notes: `Makler: ${text}` },
      contacts: [],
    });
  });
});
