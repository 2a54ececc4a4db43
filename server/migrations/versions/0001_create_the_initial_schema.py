"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE SEQUENCE listing_rank_sequence")
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("is_agent", sa.Boolean(), nullable=False),
        sa.Column("agency_name", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "funding",
            sa.Enum("cash", "mortgage_agreed", "mortgage_needed", name="funding"),
            nullable=True,
        ),
        sa.Column(
            "chain_position",
            sa.Enum(
                "first_time_buyer",
                "nothing_to_sell",
                "home_to_sell",
                "home_under_offer",
                name="chainposition",
            ),
            nullable=True,
        ),
        sa.Column("pull_out_count", sa.Integer(), nullable=False),
        sa.Column("muted_push_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("muted_email_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "blocker_id", "blocked_id", name=op.f("uq_blocks_blocker_id_blocked_id")
        ),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "homes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "off_market",
                "on_market",
                "under_offer",
                "sold",
                "withdrawn",
                name="homestatus",
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=True),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("town_key", sa.Text(collation="C"), nullable=False),
        sa.Column("outward_postcode", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "type",
            sa.Enum("detached", "semi", "terraced", "flat", "bungalow", "other", name="hometype"),
            nullable=False,
        ),
        sa.Column("bedrooms", sa.Integer(), nullable=False),
        sa.Column("bathrooms", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("asking_price", sa.BigInteger(), nullable=True),
        sa.Column(
            "move_season",
            sa.Enum("spring", "summer", "autumn", "winter", name="season"),
            nullable=True,
        ),
        sa.Column("move_year", sa.Integer(), nullable=True),
        sa.Column(
            "tenure",
            sa.Enum("freehold", "leasehold", "share_of_freehold", "commonhold", name="tenure"),
            nullable=True,
        ),
        sa.Column("lease_years_left", sa.Integer(), nullable=True),
        sa.Column("ground_rent", sa.BigInteger(), nullable=True),
        sa.Column("service_charge", sa.BigInteger(), nullable=True),
        sa.Column("council_tax_band", sa.Text(), nullable=True),
        sa.Column("epc_rating", sa.Text(), nullable=True),
        sa.Column("floor_area_sq_ft", sa.Integer(), nullable=True),
        sa.Column(
            "parking",
            sa.Enum("garage", "driveway", "allocated", "on_street", "none", name="parking"),
            nullable=True,
        ),
        sa.Column(
            "outdoor_space",
            sa.Enum("garden", "courtyard", "balcony", "shared_garden", "none", name="outdoorspace"),
            nullable=True,
        ),
        sa.Column(
            "heating",
            sa.Enum("gas", "electric", "heat_pump", "oil", "other", name="heating"),
            nullable=True,
        ),
        sa.Column("is_chain_free", sa.Boolean(), nullable=True),
        sa.Column("key_features", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("listing_rank", sa.BigInteger(), nullable=True),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_on_market_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("price_reduced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("early_viewings_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("min_notice_hours", sa.Integer(), nullable=False),
        sa.Column("taken_down_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "asking_price IS NOT NULL OR status NOT IN ('on_market', 'under_offer')",
            name=op.f("ck_homes_priced_for_sale"),
        ),
        sa.CheckConstraint(
            "asking_price BETWEEN 100000 AND 10000000000", name=op.f("ck_homes_asking_price")
        ),
        sa.CheckConstraint("bathrooms BETWEEN 0 AND 20", name=op.f("ck_homes_bathrooms")),
        sa.CheckConstraint("bedrooms BETWEEN 0 AND 20", name=op.f("ck_homes_bedrooms")),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_homes_agent_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_homes_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_homes")),
    )
    op.create_index(op.f("ix_homes_agent_id"), "homes", ["agent_id"], unique=False)
    op.create_index(
        "ix_homes_browse_newest",
        "homes",
        ["listing_rank", "bedrooms", "asking_price", "status", "type", "tenure", "is_chain_free"],
        unique=False,
        postgresql_include=["id", "owner_id", "agent_id", "parking", "outdoor_space"],
        postgresql_where=sa.text("status IN ('off_market', 'on_market', 'under_offer')"),
    )
    op.create_index(
        "ix_homes_browse_postcode",
        "homes",
        [
            "outward_postcode",
            "listing_rank",
            "bedrooms",
            "asking_price",
            "status",
            "type",
            "tenure",
            "is_chain_free",
        ],
        unique=False,
        postgresql_include=["id", "owner_id", "agent_id", "parking", "outdoor_space"],
        postgresql_where=sa.text("status IN ('off_market', 'on_market', 'under_offer')"),
    )
    op.create_index(
        "ix_homes_browse_price",
        "homes",
        ["asking_price", "listing_rank", "bedrooms", "status", "type", "tenure", "is_chain_free"],
        unique=False,
        postgresql_include=["id", "owner_id", "agent_id", "parking", "outdoor_space"],
        postgresql_where=sa.text("status IN ('off_market', 'on_market', 'under_offer')"),
    )
    op.create_index(
        "ix_homes_browse_size",
        "homes",
        ["type", "bedrooms", "asking_price", "status", "tenure", "is_chain_free"],
        unique=False,
        postgresql_include=[
            "id",
            "listing_rank",
            "owner_id",
            "agent_id",
            "parking",
            "outdoor_space",
        ],
        postgresql_where=sa.text("status IN ('off_market', 'on_market', 'under_offer')"),
    )
    op.create_index(
        "ix_homes_browse_tenure",
        "homes",
        ["tenure", "type", "bedrooms", "asking_price", "status", "is_chain_free"],
        unique=False,
        postgresql_include=[
            "id",
            "listing_rank",
            "owner_id",
            "agent_id",
            "parking",
            "outdoor_space",
        ],
        postgresql_where=sa.text("status IN ('off_market', 'on_market', 'under_offer')"),
    )
    op.create_index(
        "ix_homes_browse_town_newest",
        "homes",
        [
            "town_key",
            "listing_rank",
            "bedrooms",
            "asking_price",
            "status",
            "type",
            "tenure",
            "is_chain_free",
        ],
        unique=False,
        postgresql_include=["id", "owner_id", "agent_id", "parking", "outdoor_space"],
        postgresql_where=sa.text("status IN ('off_market', 'on_market', 'under_offer')"),
    )
    op.create_index(
        "ix_homes_browse_town_price",
        "homes",
        [
            "town_key",
            "asking_price",
            "listing_rank",
            "bedrooms",
            "status",
            "type",
            "tenure",
            "is_chain_free",
        ],
        unique=False,
        postgresql_include=["id", "owner_id", "agent_id", "parking", "outdoor_space"],
        postgresql_where=sa.text("status IN ('off_market', 'on_market', 'under_offer')"),
    )
    op.create_index(op.f("ix_homes_owner_id"), "homes", ["owner_id"], unique=False)
    op.create_table(
        "receipts",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_receipts_user_id")),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_receipts")),
    )
    op.create_index(op.f("ix_receipts_user_id"), "receipts", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("home", "user", "thread", "pull_out_mark", name="reporttarget"),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum("scam", "inaccurate", "abusive", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_created_at"),
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "saved_searches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("location_key", sa.Text(), nullable=False),
        sa.Column("filters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_searches_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_searches")),
    )
    op.create_index(
        op.f("ix_saved_searches_location_key"), "saved_searches", ["location_key"], unique=False
    )
    op.create_index(op.f("ix_saved_searches_user_id"), "saved_searches", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.Enum("monthly", "annual", name="subscriptionplan"), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "past_due", "cancelled", "none", name="subscriptionstatus"),
            nullable=False,
        ),
        sa.Column("current_period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_status_current_period_end"),
        "subscriptions",
        ["status", "current_period_end"],
        unique=False,
    )
    op.create_table(
        "agent_invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "accepted", "declined", "revoked", "resigned", name="invitestatus"),
            nullable=False,
        ),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_agent_invites_agent_id")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_agent_invites_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agent_invites")),
    )
    op.create_index(
        op.f("ix_agent_invites_agent_id_status"),
        "agent_invites",
        ["agent_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agent_invites_home_id_created_at"),
        "agent_invites",
        ["home_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_agent_invites_open",
        "agent_invites",
        ["home_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('pending', 'accepted')"),
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_handle", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column(
            "visible_to",
            sa.Enum("owner_only", "viewers", name="documentvisibility"),
            nullable=False,
        ),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_documents_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("file_handle", name=op.f("uq_documents_file_handle")),
        sa.UniqueConstraint("home_id", "client_id", name=op.f("uq_documents_home_id_client_id")),
    )
    op.create_table(
        "favourites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_favourites_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favourites_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favourites")),
        sa.UniqueConstraint("home_id", "user_id", name=op.f("uq_favourites_home_id_user_id")),
    )
    op.create_index(
        op.f("ix_favourites_user_id_created_at_id"),
        "favourites",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "interests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_interests_buyer_id")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_interests_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_interests")),
        sa.UniqueConstraint("home_id", "buyer_id", name=op.f("uq_interests_home_id_buyer_id")),
    )
    op.create_index(
        op.f("ix_interests_buyer_id_created_at_id"),
        "interests",
        ["buyer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_interests_home_id_created_at_id"),
        "interests",
        ["home_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "home_for_sale",
                "home_status_changed",
                "owner_update",
                "price_reduced",
                "slots_added",
                "search_match",
                "interest_registered",
                "viewing_booked",
                "viewing_changed",
                "viewing_cancelled",
                "viewing_reminder",
                "viewing_requested",
                "viewing_request_closed",
                "feedback_requested",
                "feedback_received",
                "offer_received",
                "offer_accepted",
                "offer_closed",
                "sale_updated",
                "sale_closed",
                "mark_changed",
                "agent_invited",
                "agent_changed",
                "listing_changed",
                "message_received",
                "subscription_lapsed",
                "listing_taken_down",
                "data_export",
                name="notificationtype",
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_notifications_home_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_notifications_home_id"), "notifications", ["home_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("chain_id", sa.Uuid(), nullable=False),
        sa.Column("chain_index", sa.Integer(), nullable=False),
        sa.Column("parent_offer_id", sa.Uuid(), nullable=True),
        sa.Column("from_role", sa.Enum("buyer", "seller", name="partyrole"), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "funding",
            sa.Enum("cash", "mortgage_agreed", "mortgage_needed", name="funding"),
            nullable=True,
        ),
        sa.Column(
            "chain_position",
            sa.Enum(
                "first_time_buyer",
                "nothing_to_sell",
                "home_to_sell",
                "home_under_offer",
                name="chainposition",
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "countered", "accepted", "rejected", "withdrawn", name="offerstatus"
            ),
            nullable=False,
        ),
        sa.Column("is_auto_rejected", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount BETWEEN 100000 AND 10000000000", name=op.f("ck_offers_amount")),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_offers_buyer_id")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_offers_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parent_offer_id"], ["offers.id"], name=op.f("fk_offers_parent_offer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(
        op.f("ix_offers_buyer_id_updated_at"), "offers", ["buyer_id", "updated_at"], unique=False
    )
    op.create_index(op.f("ix_offers_chain_id"), "offers", ["chain_id"], unique=False)
    op.create_index(
        op.f("ix_offers_home_id_updated_at"), "offers", ["home_id", "updated_at"], unique=False
    )
    op.create_index(
        "uq_offers_pending",
        "offers",
        ["home_id", "buyer_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "owner_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_owner_updates_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_owner_updates")),
    )
    op.create_index(
        op.f("ix_owner_updates_home_id_created_at"),
        "owner_updates",
        ["home_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "page_views",
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["home_id"], ["homes.id"], name=op.f("fk_page_views_home_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_page_views_user_id")),
        sa.PrimaryKeyConstraint("home_id", "day", "user_id", name=op.f("pk_page_views")),
    )
    op.create_index(op.f("ix_page_views_user_id"), "page_views", ["user_id"], unique=False)
    op.create_table(
        "pending_search_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"],
            ["homes.id"],
            name=op.f("fk_pending_search_alerts_home_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_search_alerts")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_handle", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("blurred_data_uri", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("is_floor_plan", sa.Boolean(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("position >= 0 AND position < 30", name=op.f("ck_photos_position")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_photos_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint(
            "home_id",
            "position",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_photos_home_id_position"),
        ),
    )
    op.create_table(
        "price_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("asking_price", sa.BigInteger(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_price_changes_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_changes")),
    )
    op.create_index(
        op.f("ix_price_changes_home_id_created_at"),
        "price_changes",
        ["home_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "pull_out_marks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("marked_by", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_disputed", sa.Boolean(), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_pull_out_marks_buyer_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_pull_out_marks_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["marked_by"], ["users.id"], name=op.f("fk_pull_out_marks_marked_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pull_out_marks")),
        sa.UniqueConstraint("home_id", "buyer_id", name=op.f("uq_pull_out_marks_home_id_buyer_id")),
    )
    op.create_index(
        op.f("ix_pull_out_marks_buyer_id"), "pull_out_marks", ["buyer_id"], unique=False
    )
    op.create_index(
        op.f("ix_pull_out_marks_marked_by"), "pull_out_marks", ["marked_by"], unique=False
    )
    op.create_table(
        "slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "booked", "cancelled", "completed", name="slotstatus"),
            nullable=False,
        ),
        sa.Column("booked_by", sa.Uuid(), nullable=True),
        sa.Column("booked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("buyer_note", sa.Text(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by_role", sa.Enum("buyer", "seller", name="partyrole"), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=False),
        sa.Column("calendar_uid", sa.Uuid(), nullable=False),
        sa.Column("calendar_sequence", sa.Integer(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("booked_by"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status = 'booked'"),
            using="gist",
            name="ex_slots_buyer_overlap",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("home_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status <> 'cancelled'"),
            using="gist",
            name="ex_slots_home_overlap",
        ),
        sa.CheckConstraint(
            "ends_at - starts_at BETWEEN interval '15 minutes' AND interval '120 minutes'",
            name=op.f("ck_slots_duration"),
        ),
        sa.CheckConstraint(
            "status = 'cancelled' OR (status = 'open') = (booked_by IS NULL)",
            name=op.f("ck_slots_buyer"),
        ),
        sa.ForeignKeyConstraint(["booked_by"], ["users.id"], name=op.f("fk_slots_booked_by")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_slots_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slots")),
    )
    op.create_index(
        op.f("ix_slots_booked_by_starts_at"),
        "slots",
        ["booked_by", "starts_at"],
        unique=False,
        postgresql_where=sa.text("booked_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_slots_home_id_starts_at"), "slots", ["home_id", "starts_at"], unique=False
    )
    op.create_index(
        op.f("ix_slots_reminder_due_at"),
        "slots",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'booked'"),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("counterpart_id", sa.Uuid(), nullable=False),
        sa.Column(
            "counterpart_role",
            sa.Enum("buyer", "owner", "agent", name="participantrole"),
            nullable=False,
        ),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["counterpart_id"], ["users.id"], name=op.f("fk_threads_counterpart_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_threads_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "home_id",
            "counterpart_id",
            "counterpart_role",
            name=op.f("uq_threads_home_id_counterpart_id_counterpart_role"),
        ),
    )
    op.create_table(
        "viewing_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                "expired",
                name="viewingrequeststatus",
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["buyer_id"], ["users.id"], name=op.f("fk_viewing_requests_buyer_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_viewing_requests_home_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_viewing_requests")),
    )
    op.create_index(
        op.f("ix_viewing_requests_buyer_id"), "viewing_requests", ["buyer_id"], unique=False
    )
    op.create_index(
        op.f("ix_viewing_requests_expires_at"),
        "viewing_requests",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_viewing_requests_home_id"), "viewing_requests", ["home_id"], unique=False
    )
    op.create_index(
        "uq_viewing_requests_pending",
        "viewing_requests",
        ["home_id", "buyer_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column(
            "price_view", sa.Enum("too_high", "fair", "low", name="priceview"), nullable=False
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("asking_price", sa.BigInteger(), nullable=True),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_feedback_rating")),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_feedback_buyer_id")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_feedback_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["slot_id"], ["slots.id"], name=op.f("fk_feedback_slot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
        sa.UniqueConstraint("slot_id", name=op.f("uq_feedback_slot_id")),
    )
    op.create_index(op.f("ix_feedback_buyer_id"), "feedback", ["buyer_id"], unique=False)
    op.create_index(
        op.f("ix_feedback_home_id_created_at_id"),
        "feedback",
        ["home_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("kind", sa.Enum("text", "viewing", "offer", name="messagekind"), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("card_detail", sa.Text(), nullable=True),
        sa.Column("card_target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_table(
        "participants",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role", sa.Enum("buyer", "owner", "agent", name="participantrole"), nullable=False
        ),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_participants_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_participants_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_participants")),
    )
    op.create_index(
        "ix_participants_unread",
        "participants",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_participants_user_id_last_activity_at_thread_id"),
        "participants",
        ["user_id", "last_activity_at", "thread_id"],
        unique=False,
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("in_progress", "completed", "fallen_through", name="salestatus"),
            nullable=False,
        ),
        sa.Column("completed_steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("buyer_conveyancer", sa.Text(), nullable=False),
        sa.Column("seller_conveyancer", sa.Text(), nullable=False),
        sa.Column("pulled_out_role", sa.Enum("buyer", "seller", name="partyrole"), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_sales_buyer_id")),
        sa.ForeignKeyConstraint(
            ["home_id"], ["homes.id"], name=op.f("fk_sales_home_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_sales_offer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_sales_offer_id")),
    )
    op.create_index(op.f("ix_sales_buyer_id"), "sales", ["buyer_id"], unique=False)
    op.create_index(
        op.f("ix_sales_home_id_created_at"), "sales", ["home_id", "created_at"], unique=False
    )
    op.create_index(
        "uq_sales_in_progress",
        "sales",
        ["home_id"],
        unique=True,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    # Without this the planner expects many leasehold houses, and scans every listing to find them.
    op.execute("CREATE STATISTICS st_homes_type_tenure (mcv) ON type, tenure FROM homes")
    op.execute("ALTER STATISTICS st_homes_type_tenure SET STATISTICS 1000")
