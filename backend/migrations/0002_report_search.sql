DROP INDEX "booking_items_item_id_index";--> statement-breakpoint
ALTER TABLE "incidents" ADD COLUMN "booking_search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "booking_search_text" text DEFAULT '' NOT NULL;--> statement-breakpoint

UPDATE incidents SET booking_search_text = bookings.search_text FROM bookings WHERE bookings.id = booking_id;--> statement-breakpoint
UPDATE inspections SET booking_search_text = bookings.search_text FROM bookings WHERE bookings.id = booking_id;--> statement-breakpoint

-- The lock makes a concurrent change of the booking's search text either precede the insert or see the new row.
CREATE FUNCTION copy_booking_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT search_text INTO NEW.booking_search_text FROM bookings WHERE id = NEW.booking_id FOR NO KEY UPDATE;
  RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER copy_booking_search_text BEFORE INSERT ON incidents FOR EACH ROW EXECUTE FUNCTION copy_booking_search_text();--> statement-breakpoint
CREATE TRIGGER copy_booking_search_text BEFORE INSERT ON inspections FOR EACH ROW EXECUTE FUNCTION copy_booking_search_text();--> statement-breakpoint

CREATE FUNCTION propagate_booking_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE incidents SET booking_search_text = NEW.search_text WHERE booking_id = NEW.id;
  UPDATE inspections SET booking_search_text = NEW.search_text WHERE booking_id = NEW.id;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER propagate_booking_search_text AFTER UPDATE OF search_text ON bookings FOR EACH ROW
WHEN (OLD.search_text <> NEW.search_text) EXECUTE FUNCTION propagate_booking_search_text();--> statement-breakpoint

CREATE INDEX "booking_items_item_id_booking_id_index" ON "booking_items" USING btree ("item_id","booking_id");--> statement-breakpoint
CREATE INDEX "bookings_request_index" ON "bookings" USING btree ("business_id","end_date","start_date","id") WHERE "bookings"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "incidents_booking_search_text_index" ON "incidents" USING gin ("booking_search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "incidents_non_ascii_booking_search_index" ON "incidents" USING btree ("business_id") WHERE "incidents"."booking_search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "inspections_booking_search_text_index" ON "inspections" USING gin ("booking_search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "inspections_non_ascii_booking_search_index" ON "inspections" USING btree ("business_id") WHERE "inspections"."booking_search_text" ~ '[^[:ascii:]]';--> statement-breakpoint
CREATE INDEX "items_stocked_index" ON "items" USING btree ("business_id") WHERE "items"."stock_quantity" > 1;--> statement-breakpoint
CREATE INDEX "items_deposit_index" ON "items" USING btree ("business_id") WHERE "items"."deposit" > 0;