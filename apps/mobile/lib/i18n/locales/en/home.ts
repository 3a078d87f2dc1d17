export default {
  title: 'Home',
  recentNotes: 'Recent notes',
  empty: {
    title: 'Add your first person after your next conversation.',
    example: 'For example: “Met Lena Kraus, tax advisor, looking for new clients in Leipzig.”',
    scan: 'Scan a card',
    import: 'Import',
  },
  noNotes: {
    title: 'Your contacts are here. Now add what you know.',
    message: 'Write one sentence about what someone is looking for or offers, and Wellmet finds who can help whom.',
  },
} as const;
