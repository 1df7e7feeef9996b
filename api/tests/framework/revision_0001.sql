-- An open report of a service, as release 1.0.0 stores it.
INSERT INTO users (id, created_at, language, roles, display_name, city, skills, portfolio,
  review_count, completed_project_count, completed_rental_count, is_moderator)
SELECT md5(name)::uuid, now(), 'uk', '{client}', name, 'Київ', '{}', '{}', 0, 0, 0, false
FROM unnest(ARRAY['Author', 'Reporter']) AS name;

INSERT INTO listings (id, created_at, updated_at, listing_type, owner_id, title, description, city,
  city_key, photos, visibility, search_terms)
VALUES (md5('Listing')::uuid, now(), now(), 'service', md5('Author')::uuid, 'Title', '', 'Київ',
  'київ', '{cover.jpg}', 'public', '');

INSERT INTO reports (id, created_at, reporter_id, target_type, target_id, author_id, reason,
  snapshot_author_name, snapshot_text, snapshot_photos)
VALUES (gen_random_uuid(), now(), md5('Reporter')::uuid, 'service', md5('Listing')::uuid,
  md5('Author')::uuid, 'Spam', 'Author', '', '{copy.jpg}');
