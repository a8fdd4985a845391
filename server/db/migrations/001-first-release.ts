export const firstRelease = `
  create table commits (seq bigint primary key, nonce text not null);

  create table users (
    id text primary key,
    email text not null unique,
    password_hash text not null,
    display_name text not null,
    notifications_on integer not null,
    backup_on integer not null,
    created_at text not null
  );

  create table sessions (
    id text primary key,
    user_id text not null references users on delete cascade,
    created_at text not null
  );
  create index sessions_by_user on sessions (user_id);

  create table devices (
    token text primary key,
    platform text not null,
    session_id text not null unique references sessions on delete cascade
  );

  create table attempts (counter text not null, at bigint not null);
  create index attempts_by_counter on attempts (counter);
  create index attempts_by_time on attempts (at);

  create table labs (
    id text primary key,
    owner_id text not null references users,
    name text not null,
    description text not null,
    visibility text not null,
    join_code text unique,
    join_locked integer not null,
    created_at text not null
  );

  create table memberships (
    lab_id text not null references labs on delete cascade,
    user_id text not null references users on delete cascade,
    role text not null,
    joined_at text not null,
    read_seq bigint not null,
    primary key (lab_id, user_id)
  );
  create index memberships_by_user on memberships (user_id);

  create table former_members (
    lab_id text not null references labs on delete cascade,
    user_id text not null references users on delete cascade,
    role text not null,
    barred integer not null,
    primary key (lab_id, user_id)
  );

  create table images (
    id text primary key,
    owner_id text references users,
    captured_at text not null,
    time_source text not null,
    sha256 text not null,
    mime text not null,
    bytes integer not null,
    width integer not null,
    height integer not null,
    title text not null,
    specimen text not null,
    magnification integer,
    stain text,
    notes text not null,
    category_id text,
    lab_id text references labs,
    stamps text not null,
    notes_editor_id text,
    posted_at text,
    posted_seq bigint,
    folder text not null,
    original_key text,
    thumb_key text,
    member_file text,
    copy_key text,
    updated_at text not null,
    deleted_at text,
    seq bigint not null
  );
  create index images_by_change on images (owner_id, seq, id);
  create index images_by_category on images (category_id) where category_id is not null;
  create index images_by_lab on images (lab_id, posted_seq) where lab_id is not null;
  create index images_unexamined on images (seq)
    where lab_id is not null and original_key is not null and member_file is null;

  create table labels (
    owner_id text not null references users on delete cascade,
    id text not null,
    kind text not null,
    name text not null,
    name_key text,
    description text not null,
    stamps text not null,
    created_at text not null,
    deleted_at text,
    merged_into text,
    seq bigint not null,
    primary key (owner_id, id),
    unique (owner_id, kind, name_key)
  );
  create index labels_by_change on labels (owner_id, seq);

  create table links (
    image_id text not null references images on delete cascade,
    label_id text not null,
    owner_id text not null references users on delete cascade,
    linked integer not null,
    updated_at text not null,
    primary key (image_id, label_id)
  );
  create index links_by_label on links (owner_id, label_id);

  create table early_deletes (
    owner_id text not null references users on delete cascade,
    id text not null,
    deleted_at text not null,
    primary key (owner_id, id)
  );

  create table pieces (
    image_id text not null references images on delete cascade on update cascade,
    start integer not null,
    bytes integer not null,
    key text not null,
    primary key (image_id, start)
  );

  create table discards (prefix text primary key);

  create table comments (
    id text primary key,
    image_id text not null references images on delete cascade on update cascade,
    lab_id text not null references labs on delete cascade,
    author_id text not null references users on delete cascade,
    body text not null,
    created_at text not null,
    edited_at text,
    created_seq bigint not null
  );
  create index comments_by_image on comments (image_id);
  create index comments_by_lab on comments (lab_id, created_seq);
  create index comments_by_author on comments (author_id);

  create table feed_items (
    lab_id text not null references labs on delete cascade,
    item text not null,
    seq bigint not null,
    primary key (lab_id, item)
  );
  create index feed_items_by_change on feed_items (lab_id, seq, item)
`;
