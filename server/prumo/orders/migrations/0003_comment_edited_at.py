from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("orders", "0002_search_text_and_shift_assignments")]

    operations = [
        migrations.AddField(
            model_name="ordercomment", name="edited_at", field=models.DateTimeField(null=True)
        )
    ]
