-- An alarm grows with its history. Without this reserve, a storm's new alarms
-- would each take the gap on another old page, and log all of that page.
ALTER TABLE "alarms" SET (fillfactor = 90);
